/** As with a real area, its keys are its own properties. */
class MemoryArea {
  getItem(key) {
    return Object.hasOwn(this, key) ? this[key] : null;
  }

  setItem(key, value) {
    this[key] = value;
  }

  removeItem(key) {
    delete this[key];
  }
}

/** With site data blocked, naming an area throws, or gives null. The app then works until the page is left. */
function areaNamed(name) {
  try {
    return window[name] ?? new MemoryArea();
  } catch {
    return new MemoryArea();
  }
}

export const lastingArea = areaNamed('localStorage');
export const tabArea = areaNamed('sessionStorage');
