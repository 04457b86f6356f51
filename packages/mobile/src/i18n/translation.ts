/** The shape of an English namespace in Japanese or Vietnamese, which have no singular forms. */
export type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
