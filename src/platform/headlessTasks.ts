import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createServices } from '../domain/createServices';
import { runBackgroundRefresh } from '../domain/runBackgroundRefresh';
import { loadWidgetHost } from './loadWidgetHost';
import { serviceDependencies } from './serviceDependencies';

const REFRESH_TASK_NAME = 'refreshDays';
const MIN_REFRESH_INTERVAL_MINUTES = 6 * 60;

/** Must run when the bundle is evaluated, because a task can be the reason for the launch. */
export function defineHeadlessTasks(): void {
  defineTask(REFRESH_TASK_NAME, async () => {
    const isComplete = await runBackgroundRefresh(createServices(serviceDependencies), loadWidgetHost());
    return isComplete ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });

  if (Platform.OS === 'android') {
    const { defineWidgetTask } =
      require('../../widgets/android/androidWidgetHost') as typeof import('../../widgets/android/androidWidgetHost');
    defineWidgetTask(serviceDependencies);
  }
}

/** Does nothing when the task is already scheduled. */
export function scheduleBackgroundRefresh(): void {
  registerTaskAsync(REFRESH_TASK_NAME, { minimumInterval: MIN_REFRESH_INTERVAL_MINUTES }).catch(console.warn);
}
