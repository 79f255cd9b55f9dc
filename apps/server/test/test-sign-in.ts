/** Returns the link, its token and the code in a mail's plain text. */
export function parseMailSecrets({ text }) {
  const link = text.match(/^https:\S+$/m)?.[0];
  return { link, token: link && new URL(link).searchParams.get('token'), code: text.match(/^[2-9A-Z]{8}$/m)[0] };
}

export function createSignInHelpers({ guest, mailer }) {
  async function requestSignInMail(email: string) {
    await guest.post('/auth/magic-link').send({ email }).expect(202);
    return parseMailSecrets(mailer.listMails(email)[0]);
  }

  return {
    requestSignInMail,
    verifyToken: (token) => guest.post('/auth/verify').send({ token }),
    verifyCode: (email, verificationCode) => guest.post('/auth/verify').send({ email, verificationCode }),
  };
}
