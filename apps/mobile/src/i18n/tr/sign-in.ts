import type { Catalogue } from '../catalogue';

export const signIn: Catalogue['signIn'] = {
  tagline: 'İstanbul’u semt semt, zevkine göre keşfet.',
  email: { label: 'E-posta', placeholder: 'adin@ornek.com', invalid: 'adin@ornek.com gibi bir adres yaz.' },
  submit: 'E-postayla devam et',
  browse: 'Misafir olarak göz at',
  consent: 'Devam ederek kullanım koşullarını kabul etmiş olursun.',
  code: {
    title: 'E-postana bak',
    message:
      '{{email}} adresine bir bağlantı ve kod gönderdik. {{minutes}} dakika içinde bağlantıya dokun ya da kodu buraya yaz.',
    label: 'Giriş kodu',
    incomplete: 'Kod {{length}} karakter olmalı.',
    submit: 'Giriş yap',
    resend: 'Yeni kod gönder',
    resent: 'Yeni kodun yolda. Gelmezse spam klasörüne de bak.',
  },
  link: {
    verifying: 'Giriş yapılıyor…',
    failed: 'Giriş yapılamadı',
    requestNew: 'Yeni bağlantı iste',
    signedInTitle: 'Zaten giriş yapmışsın',
    signedInMessage: 'Bu telefonda {{email}} hesabı açık.',
    continue: 'Devam et',
    switchAccount: 'Çıkış yapıp bu bağlantıyı kullan',
  },
};
