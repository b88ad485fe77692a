/** Runs tasks one at a time, in the order of the calls. A task that fails does not stop the next. */
export class Mutex {
  private lastTask: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
