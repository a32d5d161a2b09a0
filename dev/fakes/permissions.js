const ALL_GRANTED = {
  camera: 'granted',
  location: 'granted',
  notifications: 'granted',
};

export function createFakePermissions({activityLog}) {
  const statuses = {...ALL_GRANTED};
  const promptAnswers = {...ALL_GRANTED};

  return {
    permissions: {
      checkPermission: async name => statuses[name],
      async requestPermission(name) {
        // The system shows a prompt only in the 'denied' status.
        if (statuses[name] === 'denied') {
          statuses[name] = promptAnswers[name];
        }
        return statuses[name];
      },
      openSettings: async () =>
        activityLog.addEntry('link', {type: 'appSettings'}),
    },
    controls: {
      isGranted: name => statuses[name] === 'granted',
      /**
       * @param {keyof typeof ALL_GRANTED} name
       * @param {import('../../src/services/types').PermissionStatus} status
       * @param {{promptAnswer?: string}} [options] The status after a prompt.
       */
      setStatus(name, status, {promptAnswer = status} = {}) {
        statuses[name] = status;
        promptAnswers[name] = promptAnswer;
      },
    },
  };
}
