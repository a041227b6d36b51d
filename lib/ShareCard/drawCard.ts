import type {CardContent} from '../Interfaces/CardRenderer';
import {drawBackground, drawPanel} from './background';
import {
  calculateCardLayout,
  calculateStepCellWidth,
  CONTENT_WIDTH,
} from './cardLayout';
import type {DrawingContext} from './drawingContext';
import {drawFooter} from './footer';
import {createHeader} from './header';
import {drawOverview} from './overview';
import {createStepCells} from './stepCells';

export const drawCard = (
  context: DrawingContext,
  content: CardContent,
): void => {
  const header = createHeader(context, content, CONTENT_WIDTH);
  const cellWidth = calculateStepCellWidth(content.steps.length);
  const cells = createStepCells(context, content.steps, cellWidth);
  const layout = calculateCardLayout(
    header.height,
    cells.map(cell => cell.height),
  );

  drawBackground(context, layout.size);
  header.draw(layout.header);
  drawPanel(context, layout.overviewPanel);
  drawOverview(context, content, layout.overviewPanel);
  drawPanel(context, layout.stepsPanel);
  cells.forEach((cell, index) => cell.draw(layout.stepCells[index]));
  drawFooter(context, content.appName, layout.footer);
};
