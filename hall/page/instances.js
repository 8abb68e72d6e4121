import {
  DynamicDrawUsage,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  Mesh,
} from 'three';

/**
 * Up to `capacity` copies of a shape in one draw call, listed afresh for each frame. `layout` is
 * `{attribute: size}`, in the order of the values that `add` takes.
 */
export function createInstances(shape, material, {layout, capacity}) {
  const stride = Object.values(layout).reduce((sum, size) => sum + size);
  const buffer = new InstancedInterleavedBuffer(
    new Float32Array(capacity * stride),
    stride,
  ).setUsage(DynamicDrawUsage);
  const geometry = new InstancedBufferGeometry().copy(shape);
  let offset = 0;
  for (const [name, size] of Object.entries(layout)) {
    geometry.setAttribute(
      name,
      new InterleavedBufferAttribute(buffer, size, offset),
    );
    offset += size;
  }
  const mesh = Object.assign(new Mesh(geometry, material), {
    frustumCulled: false,
  });

  function clear() {
    geometry.instanceCount = 0;
    mesh.visible = false;
  }
  clear();

  return {
    mesh,
    clear,
    add(...values) {
      if (geometry.instanceCount < capacity) {
        buffer.set(values, geometry.instanceCount * stride);
        buffer.needsUpdate = true;
        geometry.instanceCount += 1;
        mesh.visible = true;
      }
    },
  };
}
