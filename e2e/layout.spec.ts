import {expect, test} from './fixtures';

// react-native-web has no font scale, so the text is enlarged in the page.
const doubleTextSize = () => {
  for (const {style} of document.querySelectorAll('[style*="font-size"]')) {
    style.fontSize = `calc(2 * ${style.fontSize})`;
    style.lineHeight = `calc(2 * ${style.lineHeight})`;
  }
};

test('at 200% text size, the dates are readable and Create is reachable', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await app.openPreview({today: '2025-05-01'});
  await app.pressButton('Create your first work');
  await app.fillWizard({
    title: '星'.repeat(60),
    category: 'fanBook',
    submissionDate: '2025-06-10',
  });

  await page.evaluate(doubleTextSize);

  const range = app.getText('May 23 – Jun 5');
  await range.scrollIntoViewIfNeeded();
  await expect(range).toHaveCSS('font-size', '26px');
  await expect(range).toBeInViewport({ratio: 1});
  await expect(app.getButton('Create')).toBeInViewport({ratio: 1});
});

test('in the space above a keyboard, the end of a 60-line note and Save are visible', async ({
  app,
  page,
}) => {
  await app.openPreview({scenario: 'sample'});
  await app.openWork('Starlight Post Office');
  await app.pressButton('Add note');
  await page.setViewportSize({width: 320, height: 290});
  const field = app.getControl('textbox', 'Note text');

  await field.fill('Fix the hands\n'.repeat(59));
  await field.pressSequentially('Last line');

  await expect(field).toBeInViewport({ratio: 1});
  await expect(app.getButton('Save')).toBeInViewport({ratio: 1});
});
