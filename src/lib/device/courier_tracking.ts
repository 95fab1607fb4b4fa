import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { toPosition, type Position } from './location';

const TASK_NAME = 'courier-position';

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5_000,
  distanceInterval: 20,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, the "while using the app" permission keeps updates coming on a locked phone.
  foregroundService: {
    notificationTitle: "You're on duty",
    notificationBody: 'Tuckin is using your location for deliveries.',
  },
};

/** Must run as the bundle loads, because the system can start the task without mounting any screen. */
export function setCourierPositionHandler(handlePosition: (position: Position) => Promise<void>): void {
  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    const latestLocation = error ? undefined : data.locations.at(-1);
    if (latestLocation) await handlePosition(toPosition(latestLocation));
  });
}

export async function startCourierTracking(): Promise<void> {
  await Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS);
}

export async function stopCourierTracking(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
}
