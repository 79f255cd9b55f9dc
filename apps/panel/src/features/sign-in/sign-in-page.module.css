.page {
  max-width: 26rem;
  margin: 0 auto;
  padding-bottom: 24px;
}

.hero {
  position: relative;
  display: grid;
  height: 15rem;
  margin: -8px -16px 0;
  padding-bottom: 4rem;
  place-items: center;
  background: var(--dusk-gradient);
  color: var(--on-solid);

  &::after {
    content: '';
    position: absolute;
    inset: 0 0 -1px;
    background: var(--background);
    mask: url('../../assets/skyline.svg') -20px 100% repeat-x;
  }
}

@media (min-width: 28.1em) {
  .page {
    padding-top: 8vh;
  }
  .hero {
    margin-inline: 0;
    border-radius: 20px 20px 0 0;
  }
}
