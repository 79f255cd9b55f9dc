import { getIstanbulDate, getIstanbulTime, type Locale, type Reservation, type ReservationStatus } from '@semt/domain';

import type { MailContent } from '../../mail/mail-layout';
import type { PushText } from '../push/push.service';

export type GuestEvent = ReservationStatus | 'unanswered' | 'cancelledByVenue' | 'reminder';
export type StaffEvent = 'requested' | 'cancelled';

interface Catalogue {
  dateFormat: Intl.DateTimeFormat;
  formatNight(date: string): string;
  formatPartySize(partySize: number): string;
  pushTitles: Record<GuestEvent, string>;
  mails: Record<StaffEvent, { heading: string; text: string }>;
  mailButton: string;
  mailFooter: string;
}

const DATE_FORMAT = { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' } as const;

const CATALOGUES: Record<Locale, Catalogue> = {
  tr: {
    dateFormat: new Intl.DateTimeFormat('tr', DATE_FORMAT),
    formatNight: (date) => `${date} gecesi`,
    formatPartySize: (partySize) => `${partySize} kişi`,
    pushTitles: {
      pending: 'Talebin mekâna iletildi',
      confirmed: 'Rezervasyonun onaylandı',
      declined: 'Mekân talebini kabul edemedi',
      unanswered: 'Mekân talebini zamanında yanıtlamadı',
      cancelled: 'Rezervasyonun iptal edildi',
      cancelledByVenue: 'Mekân rezervasyonunu iptal etti',
      completed: 'Rezervasyonun tamamlandı, puanın eklendi',
      noShow: 'Mekân rezervasyonuna gelmediğini bildirdi',
      reminder: 'Rezervasyonuna az kaldı',
    },
    mails: {
      requested: { heading: 'Yeni rezervasyon talebi', text: 'Misafir yanıtınızı bekliyor. Ayrıntılar panelde.' },
      cancelled: { heading: 'Rezervasyon iptal edildi', text: 'Misafir gelmeyecek; masayı başkasına verebilirsiniz.' },
    },
    mailButton: 'Paneli aç',
    mailFooter: 'Bu e-postayı, Semt’te bu mekânın ekibinde olduğunuz için aldınız.',
  },
  en: {
    dateFormat: new Intl.DateTimeFormat('en-GB', DATE_FORMAT),
    formatNight: (date) => `Night of ${date}`,
    formatPartySize: (partySize) => (partySize === 1 ? '1 person' : `${partySize} people`),
    pushTitles: {
      pending: 'Request sent to the venue',
      confirmed: 'Reservation confirmed',
      declined: 'The venue declined your request',
      unanswered: 'The venue did not answer in time',
      cancelled: 'Reservation cancelled',
      cancelledByVenue: 'The venue cancelled your reservation',
      completed: 'Reservation completed, points added',
      noShow: 'The venue reported that you did not arrive',
      reminder: 'Your reservation is coming up',
    },
    mails: {
      requested: {
        heading: 'New reservation request',
        text: 'The guest is waiting for your answer. The details are in the panel.',
      },
      cancelled: { heading: 'Reservation cancelled', text: 'The guest is not coming, so the table is free again.' },
    },
    mailButton: 'Open the panel',
    mailFooter: 'You received this e-mail because you are on this venue’s team in Semt.',
  },
};

function formatSlot({ date, dateTime }: Reservation, { dateFormat, formatNight }: Catalogue): string {
  const instant = new Date(dateTime);
  const dateText = dateFormat.format(new Date(date));
  return `${getIstanbulDate(instant) === date ? dateText : formatNight(dateText)}, ${getIstanbulTime(instant)}`;
}

export function createGuestPushText(reservation: Reservation, event: GuestEvent, locale: Locale): PushText {
  const catalogue = CATALOGUES[locale];
  return {
    title: catalogue.pushTitles[event],
    body: `${reservation.place.name} · ${formatSlot(reservation, catalogue)}`,
  };
}

/** Leaves out the guest's name, phone and note, because deleting the account could not remove them from a mailbox. */
export function createStaffMailContent(
  reservation: Reservation,
  event: StaffEvent,
  locale: Locale,
  panelUrl: string,
): MailContent {
  const catalogue = CATALOGUES[locale];
  const { heading, text } = catalogue.mails[event];
  const summary = `${formatSlot(reservation, catalogue)} · ${catalogue.formatPartySize(reservation.partySize)}`;
  return {
    locale,
    subject: `${heading}: ${summary}`,
    heading,
    paragraphs: [text],
    details: [{ label: reservation.place.name, value: summary }],
    button: { label: catalogue.mailButton, url: panelUrl },
    footer: catalogue.mailFooter,
  };
}
