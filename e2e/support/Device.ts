import { expect } from '@playwright/test';

const LONG_PRESS_MS = 650;
const DRAG_STEP_COUNT = 8;

/** One simulated phone: a browser context with touch input. Locators match only the screen on top. */
export class Device {
  constructor(page, devTools, session) {
    this.page = page;
    this.devTools = devTools;
    this.session = session;
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getTab(name) {
    return this.page.getByRole('tab', { name });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name });
  }

  getText(text) {
    return this.restrictToTopScreen(this.page.getByText(text));
  }

  getMap() {
    return this.restrictToTopScreen(this.page.locator('[data-testid=map][data-ready=true]'));
  }

  restrictToTopScreen(locator) {
    return locator.and(this.page.locator(':not([aria-hidden=true] *)')).filter({ visible: true });
  }

  /** Changes the simulated phone, such as `{ isOnline: false }` or `{ isForeground: false }`. */
  setSimulatorState(changes) {
    return this.page.evaluate((state) => void window.preview.simulator.setState(state), changes);
  }

  restartApp() {
    return this.page.reload();
  }

  /** Moves the map so that every position lies inside its uncovered area, given as padding in pixels. */
  showPositions(positions, padding = { top: 220, right: 90, bottom: 480, left: 50 }) {
    const [lngs, lats] = [0, 1].map((axis) => positions.map((position) => position[axis]));
    const bounds = [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
    return this.getMap().evaluate(
      ({ map }, options) => {
        map.setPadding({ top: 0, right: 0, bottom: 0, left: 0 });
        map.fitBounds(options.bounds, { padding: options.padding, maxZoom: 14, animate: false });
      },
      { bounds, padding },
    );
  }

  /** The screen point of a map position, once the camera is at rest. */
  async projectPosition(position) {
    await expect.poll(() => this.getMap().evaluate(({ map }) => map.isMoving())).toBe(false);
    return this.getMap().evaluate((container, lngLat) => {
      const { left, top } = container.getBoundingClientRect();
      const { x, y } = container.map.project(lngLat);
      return { x: left + x, y: top + y };
    }, position);
  }

  async longPressMap(position) {
    await this.dispatchTouch('touchStart', await this.projectPosition(position));
    await this.holdTouch(LONG_PRESS_MS);
    await this.dispatchTouch('touchEnd');
  }

  /** Drags a finger between two screen points, holding it for `holdMs` at each end. */
  async dragTouch(start, end, holdMs = 0) {
    await this.dispatchTouch('touchStart', start);
    await this.holdTouch(holdMs);
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const ratio = step / DRAG_STEP_COUNT;
      await this.dispatchTouch('touchMove', {
        x: start.x + (end.x - start.x) * ratio,
        y: start.y + (end.y - start.y) * ratio,
      });
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await this.holdTouch(holdMs);
    await this.dispatchTouch('touchEnd');
  }

  /** Waits on the page's own timer queue, so that its gesture timers fire first on a loaded machine too. */
  holdTouch(durationMs) {
    return this.page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), durationMs);
  }

  dispatchTouch(type, point) {
    return this.devTools.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  }
}

export async function getCenterPoint(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
