type NumberArray = Float64Array | Uint32Array | Int32Array;

const INITIAL_CAPACITY = 256;

/** A growable typed array, for lists that are too long for the JavaScript heap. */
export class NumberList<Values extends NumberArray> {
  length = 0;
  private values: Values;

  constructor(private readonly ArrayType: new (length: number) => Values) {
    this.values = new ArrayType(INITIAL_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.values.length) this.values = doubleCapacity(this.values, this.ArrayType);
    this.values[this.length++] = value;
  }

  toArray(): Values {
    return this.values.slice(0, this.length) as Values;
  }
}

export function doubleCapacity<Values extends NumberArray>(
  values: Values,
  ArrayType: new (length: number) => Values,
): Values {
  const largerValues = new ArrayType(2 * values.length);
  largerValues.set(values);
  return largerValues;
}
