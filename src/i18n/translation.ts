/** The keys of the Czech messages `T`, with any text as their values. */
export type Translation<T> = { [Key in keyof T]: T[Key] extends string ? string : Translation<T[Key]> };
