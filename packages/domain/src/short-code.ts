import { z } from 'zod';

/** Sign-in codes and campaign codes are read aloud and typed, so the alphabet omits 0, O, 1, I and L. */
export const SHORT_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const SHORT_CODE_LENGTH = 8;

/** A code as typed: letter case, spaces and hyphens are ignored. A mistyped code is unknown, not invalid. */
export const shortCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[^0-9A-Za-z]/g, '').toUpperCase())
  .min(1)
  .max(64);
