const DEFAULT_ACCURACY_M = 12;

export function createFakeLocation({initialPosition, isGranted}) {
  let currentPosition = initialPosition;

  return {
    location: {
      getPosition: async () =>
        currentPosition && isGranted('location')
          ? {accuracyM: DEFAULT_ACCURACY_M, ...currentPosition}
          : null,
    },
    controls: {
      /** @param {{lat: number, lng: number, accuracyM?: number} | null} position */
      setPosition(position) {
        currentPosition = position;
      },
    },
  };
}
