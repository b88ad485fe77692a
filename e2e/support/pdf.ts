import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../../dev/paths';

const POINTS_PER_INCH = 72;

function runPdfium(commandArguments: string[]): string {
  const executablePath = path.join(SERVER_DIRECTORY, '.venv/bin/pypdfium2');
  return execFileSync(executablePath, commandArguments, { encoding: 'utf8', stdio: 'pipe' });
}

export function extractPdfText(pdfPath: string): string {
  return runPdfium(['extract-text', pdfPath]);
}

/** Renders the first page of a PDF into `outputDirectory`, and returns the image's path. */
export function renderPdfPage(pdfPath: string, dotsPerInch: number, outputDirectory: string): string {
  const options = ['--output', outputDirectory, '--prefix', 'page-', '--format', 'png', '--pages', '1'];
  runPdfium(['render', pdfPath, ...options, '--scale', String(dotsPerInch / POINTS_PER_INCH)]);
  return path.join(outputDirectory, 'page-1.png');
}
