export const MAX_BYTECODE_BYTES = 5_000_000;

const ALLOWED_FONTS = [
  'Inter_400Regular.ttf',
  'Inter_500Medium.ttf',
  'Inter_600SemiBold.ttf',
  'SourceSerif4_600SemiBold.ttf',
  'Ionicons.ttf',
];

export interface Bundle {
  bytecodeBytes: number;
  /** The source map's `sources`: paths from the project root, such as `/src/App.tsx`. */
  sourcePaths: string[];
}

/** Returns one message for each release rule that `bundle` violates. */
export function findViolations({ bytecodeBytes, sourcePaths }: Bundle): string[] {
  const developmentPaths = sourcePaths.filter((path) => /^\/?(dev|test)\//.test(path));
  const unexpectedFontPaths = sourcePaths.filter(
    (path) => /\.(ttf|otf)$/.test(path) && !ALLOWED_FONTS.some((font) => path.endsWith(`/${font}`)),
  );
  const violations = [
    ...developmentPaths.map((path) => `contains development code: ${path}`),
    ...unexpectedFontPaths.map((path) => `contains an unexpected font: ${path}`),
  ];
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`has ${bytecodeBytes} bytes of bytecode; the limit is ${MAX_BYTECODE_BYTES}`);
  }
  return violations;
}
