/** Failure switches that the storage and file stand-ins share. */
export class WriteFaults {
  /** Refuses writes and allows removals, as a full device does. */
  isFull = false;

  /** The number of writes and removals that succeed before the process counts as killed. */
  operationsUntilKill = Infinity;

  /** True once an operation has been refused because `operationsUntilKill` reached 0. */
  wasKilled = false;

  checkWrite(): void {
    if (this.isFull) throw new Error('storage is full');
    this.checkRemoval();
  }

  checkRemoval(): void {
    if (this.operationsUntilKill === 0) {
      this.wasKilled = true;
      throw new Error('process was killed');
    }
    this.operationsUntilKill -= 1;
  }
}
