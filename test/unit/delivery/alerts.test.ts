import { deliverAlert } from '@/src/plan/delivery/deliverAlert';
import { sendTestAlert } from '@/src/plan/delivery/testAlert';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { createIdSequence } from '@/test/fakes/sequentialIds';

const ALERT = {
  notification: { title: 'Hazard: Scree', body: 'Take care.' },
  speech: 'Scree',
  pattern: 'urgent',
};

function createServices(permissionStatus = 'granted') {
  const senders = { notification: jest.fn(), haptics: jest.fn(), speech: jest.fn() };
  const services = {
    notifier: { post: senders.notification },
    haptics: { play: senders.haptics },
    speaker: { speak: senders.speech },
    clock: createFakeClock(),
    createId: createIdSequence(),
    permissions: {
      request: jest.fn(),
      getState: async () => ({ notifications: permissionStatus }),
    },
  };
  return { services, senders };
}

describe('deliverAlert', () => {
  test('sends the notification, the haptic pattern and the speech', async () => {
    const { services, senders } = createServices();
    expect(await deliverAlert(services, 'cue-1', ALERT)).toEqual([]);
    expect(senders.notification).toHaveBeenCalledWith({
      id: 'cue-1',
      ...ALERT.notification,
      pattern: 'urgent',
    });
    expect(senders.haptics).toHaveBeenCalledWith('urgent');
    expect(senders.speech).toHaveBeenCalledWith('Scree');
  });

  test('does not speak an unspoken alert', async () => {
    const { services, senders } = createServices();
    await deliverAlert(services, 'cue-1', { ...ALERT, speech: null });
    expect(senders.speech).not.toHaveBeenCalled();
  });

  test.each(['notification', 'haptics', 'speech'])(
    'uses the other channels when %s throws',
    async (channel) => {
      const { services, senders } = createServices();
      senders[channel].mockImplementation(() => {
        throw new Error('Unavailable');
      });
      expect(await deliverAlert(services, 'cue-1', ALERT)).toEqual([channel]);
      for (const sender of Object.values(senders)) expect(sender).toHaveBeenCalledTimes(1);
    },
  );
});

describe('sendTestAlert', () => {
  test('posts a new notification each time', async () => {
    const { services, senders } = createServices();
    await sendTestAlert(services, ALERT, 'now');
    await sendTestAlert(services, ALERT, 'now');
    const [[first], [second]] = senders.notification.mock.calls;
    expect(first.id).not.toBe(second.id);
  });

  test('rejects when a channel fails', async () => {
    const { services, senders } = createServices();
    senders.speech.mockRejectedValue(new Error('Unavailable'));
    await expect(sendTestAlert(services, ALERT, 'now')).rejects.toThrow('speech');
  });

  test.each(['now', 'delayed'])('reports a denied permission for timing "%s"', async (timing) => {
    const { services } = createServices('denied');
    expect(await sendTestAlert(services, ALERT, timing)).toBe('permission_denied');
  });

  test('hands a delayed notification to the system immediately', async () => {
    const { services, senders } = createServices();
    await sendTestAlert(services, ALERT, 'delayed');
    expect(senders.notification).toHaveBeenCalledWith(expect.objectContaining({ delayS: 10 }));
  });

  test('speaks a delayed alert after 10 seconds', async () => {
    const { services, senders } = createServices();
    await sendTestAlert(services, ALERT, 'delayed');
    services.clock.advanceBy(9999);
    expect(senders.speech).not.toHaveBeenCalled();
    services.clock.advanceBy(1);
    expect(senders.speech).toHaveBeenCalledTimes(1);
  });

  test('does not speak when the app resumes long after the delay', async () => {
    const { services, senders } = createServices();
    await sendTestAlert(services, ALERT, 'delayed');
    services.clock.advanceBy(60_000);
    expect(senders.speech).not.toHaveBeenCalled();
  });
});
