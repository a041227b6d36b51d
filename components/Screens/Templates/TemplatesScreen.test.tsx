import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../test/renderApp';
import {
  getButton,
  openTab,
  pressButton,
  pressRadio,
} from '../../../test/userActions';

test('explains how to get a first custom template', async () => {
  await renderApp();

  await openTab('Templates');

  expect(screen.getByText(/^Make one from scratch/)).toBeOnTheScreen();
});

test('duplicates a built-in template as a custom one', async () => {
  await renderApp();
  await openTab('Templates');

  await pressButton('Duplicate Illustration');
  await pressButton('Save');

  expect(getButton('Illustration copy')).toHaveTextContent(
    /13 days.*Rough · Line art · Colouring · Finish/,
  );
});

test('a duplicate keeps the names as shown when the language changes', async () => {
  await renderApp({language: 'ja'});
  await openTab('テンプレート');
  await pressButton('イラストを複製');
  await pressButton('保存');

  await openTab('設定');
  await pressRadio('English');
  await openTab('Templates');

  expect(getButton('イラストのコピー')).toHaveTextContent(
    /ラフ · 線画 · 着彩 · 仕上げ/,
  );
  expect(getButton('Duplicate Illustration')).toBeOnTheScreen();
});
