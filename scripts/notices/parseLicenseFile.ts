export type ParsedLicense = {
  /** One statement a line; empty when the file names no holder before its terms. */
  copyright: string;
  /** The terms, with each paragraph on one line so that the screen can wrap it. */
  text: string;
};

/** Statements further down belong to the terms, as in the appendix of Apache-2.0. */
const HEADER_LINE_COUNT = 10;
const COPYRIGHT_LINE = /^(Copyright\b|\(c\)|©)/;
const MIT_TITLE_LINE = /^[#( ]*(The )?MIT Licen[cs]e( \(MIT\))?\)?$/i;

/** Separates the holder from the terms, so that packages with the same terms can share one text. */
export function parseLicenseFile(contents: string): ParsedLicense {
  const lines = contents.split('\n').map((line) => line.trim());
  const isCopyrightLine = (line: string, index: number): boolean =>
    index < HEADER_LINE_COUNT && COPYRIGHT_LINE.test(line);

  const paragraphs = lines
    .filter((line, index) => !isCopyrightLine(line, index) && !MIT_TITLE_LINE.test(line))
    // A horizontal rule becomes a paragraph break.
    .map((line) => line.replace(/^[-=]{3,}$/, ''))
    .join('\n')
    .trim()
    .split(/\n{2,}/);

  return {
    copyright: lines.filter(isCopyrightLine).join('\n'),
    text: paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ')).join('\n\n'),
  };
}
