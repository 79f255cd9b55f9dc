import type { Catalogue } from '../catalogue';

export const onboarding: Catalogue['onboarding'] = {
  title: 'Hoş geldin',
  skip: 'Atla',
  submit: 'Keşfetmeye başla',
  name: {
    label: 'Adın',
    hint: 'Yorumlarında ve rezervasyonlarında görünür.',
    invalid: 'En fazla {{limit}} karakter yazabilirsin.',
  },
  tastes: {
    title: 'Nasıl yerleri seversin?',
    subtitle: 'En az {{minimum}} tane seç, ana sayfan zevkine göre şekillensin.',
  },
  counter: { incomplete: '{{selectedCount}}/{{minimum}} seçildi', complete: '{{selectedCount}} tane seçtin' },
  prompt: { title: 'Seni biraz tanıyalım', message: '{{minimum}} seçim yap, sana göre yerler önerelim.' },
  guestPrompt: 'Giriş yap; yerleri kaydet, ödül kazan.',
};
