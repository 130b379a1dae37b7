import { createTaskQueue } from '../../src/utils/taskQueue';

test('a task starts only after the previous one has finished', async () => {
  const enqueueTask = createTaskQueue();
  const events = [];
  const createTask = (name) => async () => {
    events.push(`start ${name}`);
    await new Promise(setImmediate);
    events.push(`finish ${name}`);
  };

  await Promise.all([enqueueTask(createTask('A')), enqueueTask(createTask('B'))]);

  expect(events).toEqual(['start A', 'finish A', 'start B', 'finish B']);
});

test('a rejected task rejects only its own promise, and the next task runs', async () => {
  const enqueueTask = createTaskQueue();
  const nextTask = jest.fn(async () => {});

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('task failed'))),
    enqueueTask(nextTask),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(nextTask).toHaveBeenCalledTimes(1);
});
