import {createPressEmitter} from './pressEmitter';

test('reports a press to the current listener', () => {
  const {emitPress, addListener} = createPressEmitter();
  const listener = jest.fn();
  addListener(listener);

  emitPress('ticket-1');

  expect(listener.mock.calls).toEqual([['ticket-1']]);
});

test('reports an earlier press once, to the first listener', () => {
  const {emitPress, addListener} = createPressEmitter();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  emitPress('ticket-1');

  addListener(firstListener);
  addListener(secondListener);

  expect(firstListener.mock.calls).toEqual([['ticket-1']]);
  expect(secondListener).not.toHaveBeenCalled();
});

test('stops reporting to a listener after it unsubscribes', () => {
  const {emitPress, addListener} = createPressEmitter();
  const listener = jest.fn();
  const unsubscribe = addListener(listener);
  unsubscribe();

  emitPress('ticket-1');

  expect(listener).not.toHaveBeenCalled();
});
