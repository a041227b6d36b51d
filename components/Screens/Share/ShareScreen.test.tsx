import {screen} from '@testing-library/react-native';
import {cardThemes} from '../../../styles/cardThemes';
import {buildFinishedPages, buildStep, buildWork} from '../../../test/builders';
import {decodePng, loadTestCardResources} from '../../../test/cardRenderer';
import {flushUpdates} from '../../../test/renderApp';
import {
  getAlert,
  getButton,
  getHeading,
  getSharedFile,
  getToast,
  pressButton,
  pressRadio,
  renderWorkDetail,
  toggleSwitch,
} from '../../../test/userActions';

const STUB_IMAGE = {pngBase64: 'c3R1Yg==', width: 1080, height: 1080};

const renderShareScreen = async work => {
  const app = await renderWorkDetail(work);
  await pressButton('Share progress');
  return app;
};

const stubRenderer = app =>
  jest.spyOn(app.cardRenderer, 'renderCard').mockResolvedValue(STUB_IMAGE);

const renderCardContent = async (work, options?) => {
  const renderSpy = stubRenderer(await renderWorkDetail(work, options));
  await pressButton('Share progress');
  return renderSpy.mock.lastCall[0];
};

describe('the shared file', () => {
  beforeAll(loadTestCardResources);

  test('is the previewed card, in the selected theme', async () => {
    const app = await renderShareScreen(
      buildWork({steps: [buildStep({progress: 50})]}),
    );

    await pressRadio('Sakura');
    await pressButton('Share');

    const {content} = getSharedFile(app);
    const card = await decodePng(content);
    expect(screen.getByLabelText('Progress card')).toHaveProp('source', {
      uri: `data:image/png;base64,${content}`,
    });
    expect(card.findPixels(cardThemes.sakura.ring).length).toBeGreaterThan(
      1000,
    );
  });

  test('has the same name and bytes for two titles when the title is hidden', async () => {
    const shareWithoutTitle = async title => {
      const app = await renderShareScreen(buildWork({title}));
      await toggleSwitch('Show title');
      await pressButton('Share');
      screen.unmount();
      return getSharedFile(app);
    };

    const firstFile = await shareWithoutTitle('Secret');
    const secondFile = await shareWithoutTitle('夏'.repeat(60));

    expect(secondFile).toEqual(firstFile);
  });
});

describe('the card content', () => {
  test.each([
    ['2025-06-09', 'Submission in 1 day', 'Event in 6 days'],
    ['2025-06-10', 'Submission Today', 'Event in 5 days'],
    ['2025-06-15', 'Submission 5 days ago', 'Event Today'],
  ])('on %s reads "%s" and "%s"', async (today, ...expectedTexts) => {
    const {countdowns} = await renderCardContent(
      buildWork({submissionDate: '2025-06-10', eventDate: '2025-06-15'}),
      {today},
    );

    expect(countdowns.map(({label, value}) => `${label} ${value}`)).toEqual(
      expectedTexts,
    );
  });

  test('announces a finished work', async () => {
    const content = await renderCardContent(
      buildWork({
        status: 'completed',
        eventDate: null,
        steps: [buildStep({progress: 100})],
      }),
    );

    expect(content).toMatchObject({
      progress: 100,
      countdowns: [{value: 'Finished!'}],
      mascotTrigger: 'workDone',
    });
  });

  test('has page counts in hour mode', async () => {
    const step = buildStep({
      estimate: {unit: 'page', minutes: 30},
      progress: 56,
      finishedPages: buildFinishedPages(18),
    });

    const {steps} = await renderCardContent(
      buildWork({planningMode: 'hours', pageCount: 32, steps: [step]}),
    );

    expect(steps).toMatchObject([{pagesText: '18 / 32'}]);
  });

  test('has no mascot when the mascot is off', async () => {
    const {mascotTrigger} = await renderCardContent(buildWork(), {
      settings: {mascotEnabled: false},
    });

    expect(mascotTrigger).toBeNull();
  });

  test('has a title with markup and placeholders literally', async () => {
    const title = "<b>A&B</b> {{count}} $t(x) '; --";

    const {heading} = await renderCardContent(buildWork({title}));

    expect(heading).toBe(title);
  });
});

describe('drawing', () => {
  test('disables Share until the card without the title is drawn', async () => {
    const renderSpy = stubRenderer(await renderWorkDetail(buildWork()));
    await pressButton('Share progress');
    renderSpy.mockReturnValue(new Promise(() => {}));

    await toggleSwitch('Show title');

    expect(screen.getByText('Drawing your card…')).toBeOnTheScreen();
    expect(getButton('Share')).toBeDisabled();
  });

  test('reports a failure until Retry succeeds', async () => {
    const renderSpy = stubRenderer(await renderWorkDetail(buildWork()));
    renderSpy.mockRejectedValueOnce(new Error('Injected drawing failure'));

    await pressButton('Share progress');
    expect(getAlert()).toHaveTextContent('Couldn’t draw the card.');
    expect(getButton('Share')).toBeDisabled();

    await pressButton('Retry');
    expect(getButton('Share')).toBeEnabled();
  });
});

describe('the Share button', () => {
  let app;

  beforeEach(async () => {
    app = await renderWorkDetail(buildWork());
    stubRenderer(app);
    await pressButton('Share progress');
  });

  test('shows an error and opens no sheet when the file write fails', async () => {
    app.files.failNextWrite();

    await pressButton('Share');

    expect(getToast()).toHaveTextContent(/Couldn’t share the card/);
    expect(app.share.sharedFiles).toEqual([]);
  });

  test('opens one sheet for two taps during a slow write', async () => {
    const resumeWrites = app.files.pauseWrites();

    await pressButton('Share');
    await pressButton('Share');
    resumeWrites();
    await flushUpdates();

    expect(app.share.sharedFiles).toHaveLength(1);
  });

  test('shows nothing when the sheet closes, because the user may have cancelled', async () => {
    await pressButton('Share');

    expect(getHeading('Share progress')).toBeOnTheScreen();
    expect(screen.queryByTestId('toast')).toBeNull();
  });
});
