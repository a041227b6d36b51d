/** Joins the texts of a control into one accessibility label. */
export const joinLabels = (...labels: (string | undefined)[]): string =>
  labels.filter(Boolean).join(', ');
