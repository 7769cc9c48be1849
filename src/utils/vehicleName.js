/** Spaces, and characters that show nothing: soft hyphens, joiners, marks of direction and emoji's variants. */
const UNSEEN = /[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]|[\ufe00-\ufe0f]/g;

/** Upper case makes "ß" and "ss" alike, and both Greek sigmas. Lower case first does the same for "ẞ". */
const plainName = (name) =>
  name.normalize("NFKC").replace(UNSEEN, "").toLowerCase().toUpperCase().normalize("NFKC");

/** Whether a driver would take two vehicles' names for the same, whatever their case, spacing and Unicode form. */
export const isSameName = (a, b) => plainName(a) === plainName(b);
