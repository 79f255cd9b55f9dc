import type * as english from './en';

type Translated<Texts> = { [Key in keyof Texts]: Texts[Key] extends string ? string : Translated<Texts[Key]> };

/** The keys of the English catalogue, which every other language must have. */
export type Catalogue = Translated<typeof english>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}
