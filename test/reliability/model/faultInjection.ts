const CONNECTION_METHODS = ['execAsync', 'runAsync', 'getAllAsync'];
const FILE_METHODS = [
  'exists',
  'listNames',
  'readBase64',
  'writeBase64',
  'remove',
  'moveTemporaryFile',
  'removeTemporaryFile',
  'clearTemporaryFiles',
];

/**
 * Wraps the database, file and print calls of `services`. After `setFault(fault)`, `failureCount`
 * consecutive calls reject, starting at `callIndex`. With `hasFileEffect`, the first failing file or
 * print call takes effect before it rejects, like a write that leaves a partial file.
 */
export function injectFaults(services) {
  let fault = null;
  let callCount = 0;

  function wrapMethods(target, methodNames, isAtomic) {
    const wrapMethod =
      (name) =>
      async (...callArguments) => {
        const failureIndex = fault ? callCount++ - fault.callIndex : -1;
        if (failureIndex < 0 || failureIndex >= fault.failureCount)
          return target[name](...callArguments);
        if (failureIndex === 0 && fault.hasFileEffect && !isAtomic)
          await target[name](...callArguments);
        throw new Error(`Injected failure in ${name}`);
      };
    return {
      ...target,
      ...Object.fromEntries(methodNames.map((name) => [name, wrapMethod(name)])),
    };
  }

  const connection = wrapMethods(services.connection, CONNECTION_METHODS, true);
  return {
    services: {
      ...services,
      openDatabase: async () => connection,
      files: wrapMethods(services.files, FILE_METHODS, false),
      pdfPrinter: wrapMethods(services.pdfPrinter, ['printToFile'], false),
    },
    setFault(nextFault) {
      fault = nextFault;
      callCount = 0;
    },
  };
}
