/** Restores the capital in `Mcnicoll` and `O'shea`, and the space in `St.Clair`. */
export function correctName(name: string): string {
  return name
    .replace(
      /\b(Mc|O')([a-z])/g,
      (_, prefix: string, letter: string) => prefix + letter.toUpperCase(),
    )
    .replace(/\bSt\.(?=\S)/g, 'St. ');
}

/** Converts an address in capitals to title case; other addresses keep their case. */
export function correctAddress(address: string): string {
  if (address !== address.toUpperCase()) return correctName(address);
  return correctName(
    address.toLowerCase().replace(/(?<=^|[\s-])\p{L}/gu, (letter) => letter.toUpperCase()),
  );
}

/** Splits the City's comma-separated list into items in sentence case. */
export function parseAmenities(text: string): string[] {
  return text
    .split(',')
    .map((amenity) => amenity.trim())
    .filter(Boolean)
    .map((amenity) => amenity.charAt(0).toUpperCase() + amenity.slice(1).toLowerCase());
}
