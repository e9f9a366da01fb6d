/** A closed set of ids, each with the words that people see for it. */
export type Labels<Id extends string = string> = Readonly<Record<Id, string>>;

export function idsOf<Id extends string>(labels: Labels<Id>): Id[] {
  return Object.keys(labels) as Id[];
}

export function optionsOf<Id extends string>(labels: Labels<Id>): { id: Id; label: string }[] {
  return idsOf(labels).map((id) => ({ id, label: labels[id] }));
}
