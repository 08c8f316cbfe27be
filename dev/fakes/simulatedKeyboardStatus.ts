import type { KeyboardStatusService, Services } from '../../src/context/services';

const KEYBOARD_STATE_KEY = 'simulatedKeyboardState';

/** `unselected`: enabled, while another keyboard is in use. */
const KEYBOARD_STATES = ['off', 'unselected', 'on', 'unknown'] as const;
type KeyboardState = (typeof KEYBOARD_STATES)[number];

function getInitialState(parameters: URLSearchParams): KeyboardState {
  const defaultName = parameters.has('scenario') ? 'on' : localStorage.getItem(KEYBOARD_STATE_KEY);
  const stateName = parameters.get('keyboard') ?? defaultName ?? 'off';
  const state = KEYBOARD_STATES.find(name => name === stateName);
  if (!state) {
    throw new Error(
      `keyboard must be one of ${KEYBOARD_STATES.join(', ')}, received "${stateName}"`,
    );
  }
  return state;
}

/** Simulates a user who enables the keyboard in system settings and selects it in the picker. */
export function createSimulatedKeyboardStatus(
  platform: Services['platform'],
  parameters: URLSearchParams,
): KeyboardStatusService {
  let state = getInitialState(parameters);
  const saveState = (nextState: KeyboardState): void => {
    state = nextState;
    localStorage.setItem(KEYBOARD_STATE_KEY, nextState);
  };
  const fullAccess = platform === 'android' ? 'on' : parameters.get('fullAccess');
  return {
    isKeyboardEnabled: async () => (state === 'unknown' ? null : state !== 'off'),
    isKeyboardSelected: async () =>
      state === 'unknown' || platform === 'ios' ? null : state === 'on',
    hasFullAccess: async () => (fullAccess === 'unknown' ? null : fullAccess === 'on'),
    async openSettings() {
      if (state === 'off') {
        saveState('unselected');
      }
      // react-native-web reports this event as a return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    async showKeyboardPicker() {
      if (state === 'unselected') {
        saveState('on');
      }
    },
  };
}
