async function readLog(page, channel) {
  const log = await page.evaluate(() => window.cueline.standIns.alerts.state.getState().log);
  return log.filter((entry) => entry.channel === channel);
}

/** Every notification sent so far, oldest first, including those from before a reload. */
export async function readNotifications(page) {
  const entries = await readLog(page, 'notification');
  return entries.map(({ id, title, body, pattern }) => ({ id, title, body, pattern }));
}

export async function readNotificationTitles(page) {
  return (await readLog(page, 'notification')).map(({ title }) => title);
}

export async function readHapticPatterns(page) {
  return (await readLog(page, 'haptics')).map(({ pattern }) => pattern);
}

export async function readSpokenTexts(page) {
  return (await readLog(page, 'speech')).map(({ text }) => text);
}

export function readPresentedNotificationIds(page) {
  return page.evaluate(() => window.cueline.standIns.alerts.notifier.getPresentedIds());
}

/** `failingChannel` is 'notification', 'haptics', 'speech' or null. */
export async function setFailingAlertChannel(page, failingChannel) {
  await page.evaluate((state) => window.cueline.standIns.alerts.state.setState(state), {
    failingChannel,
  });
}
