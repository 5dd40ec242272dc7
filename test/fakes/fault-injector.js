/** Thrown by every storage call of a process that has been killed. */
export class ProcessKilledError extends Error {}

/** Decides the outcome of each durable write of one app process. A write has a `kind`, such as 'files.writeFile'. */
export function createFaultInjector() {
  const exitHandlers = [];
  let isKilled = false;
  let selectFault = () => null;

  function killProcess() {
    isKilled = true;
    exitHandlers.splice(0).forEach(handler => handler());
  }

  function assertAlive() {
    if (isKilled) {
      throw new ProcessKilledError('the process has been killed');
    }
  }

  function beginWrite(kind) {
    assertAlive();
    const fault = selectFault(kind);
    if (fault === 'kill') {
      killProcess();
      assertAlive();
    }
    if (fault === 'diskFull') {
      throw new Error(`database or disk is full: ${kind}`);
    }
  }

  return {
    assertAlive,
    beginWrite,
    killProcess,
    isProcessKilled: () => isKilled,
    addExitHandler: handler => exitHandlers.push(handler),
    /** `selector(kind)` runs before each write and returns 'kill', 'diskFull' or null. */
    setFaultSelector(selector) {
      selectFault = selector;
    },
    /** Returns `target` with `beginWrite` before each of its asynchronous `methodNames`. */
    guardWrites(targetName, target, methodNames) {
      const guardMethod =
        name =>
        async (...args) => {
          beginWrite(`${targetName}.${name}`);
          return target[name](...args);
        };
      return { ...target, ...Object.fromEntries(methodNames.map(name => [name, guardMethod(name)])) };
    }
  };
}
