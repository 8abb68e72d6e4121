const SOFTWARE = /swiftshader|llvmpipe|softpipe|software|basic render/i;
const LITTLE_MEMORY_GB = 2;

/** False without any WebGL: the page then says so itself, and the list comes with a notice. */
function drawsInSoftware() {
  const gl = document.createElement('canvas').getContext('webgl2');
  if (!gl) {
    return false;
  }
  const names = gl.getExtension('WEBGL_debug_renderer_info');
  const name = gl.getParameter(names?.UNMASKED_RENDERER_WEBGL ?? gl.RENDERER);
  gl.getExtension('WEBGL_lose_context')?.loseContext();
  return SOFTWARE.test(name);
}

export const isLowPower = async () =>
  Boolean(navigator.connection?.saveData) ||
  navigator.deviceMemory <= LITTLE_MEMORY_GB ||
  drawsInSoftware();

/** Browsers keep that to themselves, so the switch to the list comes before the hall. */
export const hasScreenReader = async () => false;
