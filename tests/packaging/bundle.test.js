// The browser tests run on the trimmed valibot too, since the web build is a release bundle.
import { transformFileSync } from '@babel/core';
import { namesInUse, trimValibot } from '../../scripts/trimValibot.cjs';

test('a release bundle keeps each check that the rules use, and drops the others', () => {
  const { code } = transformFileSync('node_modules/valibot/dist/index.mjs', {
    configFile: false,
    plugins: [trimValibot, '@babel/plugin-transform-modules-commonjs'],
  });
  const v = {};
  new Function('exports', code)(v);

  expect(Object.keys(v).sort()).toEqual(namesInUse());
  expect(code).not.toMatch(/creditCard|NO_SIDE_EFFECTS/);
  const schema = v.object({ area: v.pipe(v.number(), v.maxValue(10)) });
  expect(v.safeParse(schema, { area: 10 }).success).toBe(true);
  expect(v.safeParse(schema, { area: 11 }).issues.map(v.getDotPath)).toEqual(['area']);
});
