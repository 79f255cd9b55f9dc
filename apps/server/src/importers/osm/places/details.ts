import { z } from 'zod';

import { splitValues, type Tags } from '../element';

const MIN_DESCRIPTION_LENGTH = 40;
const websiteSchema = z.url({ protocol: /^https?$/, hostname: z.regexes.domain, normalize: true });

/** Returns an http(s) URL. A bare host name gets http, since not every small site has a certificate. */
export function getWebsite(tags: Tags): string | null {
  const [value = ''] = splitValues(tags.website || tags['contact:website']);
  const isBareHost = /^[\p{L}\d.-]+(\/|$)/u.test(value);
  return websiteSchema.safeParse(isBareHost ? `http://${value}` : value).data ?? null;
}

/** Returns the first number, if it is a complete Turkish one. 444 numbers are dialled without an area code. */
export function getPhone(tags: Tags): string | null {
  const [value = ''] = splitValues(tags.phone || tags['contact:phone'], /[;,]/);
  const digits = value.replace(/\D/g, '').replace(/^(0090|90)?0?/, '');
  if (/^444\d{4}$/.test(digits)) {
    return digits.replace(/(444)(\d)(\d{3})/, '$1 $2 $3');
  }
  return /^[2-58]\d{9}$/.test(digits) ? digits.replace(/(\d{3})(\d{3})(\d\d)(\d\d)/, '+90 $1 $2 $3 $4') : null;
}

export function getAddress(tags: Tags): string | null {
  const { 'addr:street': street, 'addr:housenumber': houseNumber, 'addr:full': fullAddress } = tags;
  if (!street) {
    return fullAddress || null;
  }
  return houseNumber ? `${street} No: ${houseNumber.replace(/^no\W*/i, '')}` : street;
}

function cleanDescription(text = ''): string | null {
  const plainText = text.replace(/\[\[(?:[^[\]|]*\|)?([^[\]|]*)\]\]/g, '$1');
  return plainText.length >= MIN_DESCRIPTION_LENGTH ? plainText : null;
}

/** The plain `description` tag has no fixed language; English articles and prepositions tell the two apart. */
export function getDescriptions(tags: Tags): { description: string | null; englishDescription: string | null } {
  const language = /\b(the|of|and|is|with)\b/i.test(tags.description ?? '') ? 'en' : 'tr';
  const texts = { [`description:${language}`]: tags.description, ...tags };
  return {
    description: cleanDescription(texts['description:tr']),
    englishDescription: cleanDescription(texts['description:en']),
  };
}
