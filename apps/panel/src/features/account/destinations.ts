import type { StaffProfile } from '@semt/domain';

import { describePlace } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';

interface Destination {
  href: string;
  title: string;
  subtitle: string;
}

/** Returns the account's venues and, for an operator, the operator's section. */
export function listDestinations({ places, isOperator }: StaffProfile): Destination[] {
  const venues = places.map((place) => ({
    href: `/venues/${place.id}/today`,
    title: place.name,
    subtitle: describePlace(place),
  }));
  const operatorSection = {
    href: '/admin/places',
    title: i18n.t('account.operator'),
    subtitle: i18n.t('account.operatorHint'),
  };
  return isOperator ? [...venues, operatorSection] : venues;
}
