import { escape } from 'es-toolkit';

/** Markup in which every interpolated string has been escaped. */
export interface Html {
  readonly markup: string;
}

/** `null`, `undefined` and `false` render as nothing; arrays render without a separator. */
export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (typeof value === 'string') return escape(value);
  if (typeof value === 'number') return String(value);
  if (!value) return '';
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes string values, for text content and quoted attributes. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: strings.reduce((markup, text, index) => markup + renderValue(values[index - 1]) + text),
  };
}
