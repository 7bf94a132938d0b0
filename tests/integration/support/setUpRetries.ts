// The Firestore emulator can fail a commit with UNKNOWN when a listener closes during it.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
