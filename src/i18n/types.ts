/** The Korean counterpart of English strings. Korean has no singular form. */
export type KoreanStrings<Strings> = {
  [Key in Exclude<keyof Strings, `${string}_one`>]: Strings[Key] extends string
    ? string
    : KoreanStrings<Strings[Key]>;
};
