import { getBounds } from './bounds';
import { fitCamera, getCameraBounds } from './mercator';

test('a fitted camera leaves a 28-point margin beside wide bounds', () => {
  const camera = fitCamera({ south: 35, west: -114, north: 35.2, east: -110 }, { width: 456, height: 300 });

  expect(getCameraBounds(camera, { width: 400, height: 300 }).west).toBeCloseTo(-114);
});

test('a single point is fitted at street zoom', () => {
  expect(fitCamera(getBounds([{ lat: 35, lon: -110 }]), { width: 390, height: 300 }).zoom).toBe(15);
});
