import { doubleCapacity } from '../graph/NumberList';

export const NO_LABEL = -1;

const INITIAL_CAPACITY = 1_024;

/** The best known cost of each state that a search has reached, as a sparse set: clearing it takes constant time. */
export class LabelStore {
  count = 0;
  states = new Int32Array(INITIAL_CAPACITY);
  costsS = new Float64Array(INITIAL_CAPACITY);
  parents = new Int32Array(INITIAL_CAPACITY);
  isSettled = new Int32Array(INITIAL_CAPACITY);
  private readonly labelsByState: Int32Array;

  constructor(stateCount: number) {
    this.labelsByState = new Int32Array(stateCount);
  }

  clear(): void {
    this.count = 0;
  }

  findLabel(state: number): number {
    const label = this.labelsByState[state];
    return label < this.count && this.states[label] === state ? label : NO_LABEL;
  }

  /** Returns the state's label, or `NO_LABEL` if that is settled or already costs no more than `costS`. */
  improveLabel(state: number, costS: number, parent: number): number {
    let label = this.findLabel(state);
    if (label === NO_LABEL) label = this.addLabel(state);
    else if (this.isSettled[label] || this.costsS[label] <= costS) return NO_LABEL;
    this.costsS[label] = costS;
    this.parents[label] = parent;
    return label;
  }

  /** Returns false if the label was settled before. */
  settleLabel(label: number): boolean {
    if (this.isSettled[label]) return false;
    this.isSettled[label] = 1;
    return true;
  }

  private addLabel(state: number): number {
    if (this.count === this.states.length) {
      this.states = doubleCapacity(this.states, Int32Array);
      this.costsS = doubleCapacity(this.costsS, Float64Array);
      this.parents = doubleCapacity(this.parents, Int32Array);
      this.isSettled = doubleCapacity(this.isSettled, Int32Array);
    }
    const label = this.count++;
    this.labelsByState[state] = label;
    this.states[label] = state;
    this.isSettled[label] = 0;
    return label;
  }
}
