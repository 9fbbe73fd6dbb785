import './fonts.css';
import './page.css';

// react-native-web takes the window's size from visualViewport. On a desktop the
// app has only the phone's frame, so that is the size it must be told.
const frame = document.getElementById('phone') as HTMLElement;
const viewport = Object.defineProperties(new EventTarget(), {
  width: { get: () => frame.offsetWidth },
  height: { get: () => frame.offsetHeight },
  scale: { value: 1 },
});
Object.defineProperty(window, 'visualViewport', { value: viewport });
new ResizeObserver(() => viewport.dispatchEvent(new Event('resize'))).observe(
  frame,
);
