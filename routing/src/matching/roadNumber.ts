function listRoadNumbers(text: string): string[] {
  return text.split(/[;/,]/).map((roadNumber) =>
    roadNumber
      .toUpperCase()
      .replace(/[\s.-]/g, '')
      .replace(/^R?([A-Z])0*/, '$1'),
  );
}

/** Whether two sources name the same road: OSM writes "D 67", BD TOPO "D67/D164" and the TE database "RD067". */
export function shareRoadNumber(left: string | null | undefined, right: string | null | undefined): boolean {
  if (!left || !right) return false;
  const rightNumbers = listRoadNumbers(right);
  return listRoadNumbers(left).some((roadNumber) => rightNumbers.includes(roadNumber));
}
