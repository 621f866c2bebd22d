/** The Korean strings for the English `Source`: the same keys, without the singular forms that Korean lacks. */
export type Korean<Source> = {
  [
    Key in keyof Source as Key extends `${string}_one` ? never : Key
  ]: Source[Key] extends string ? string : Korean<Source[Key]>;
};
