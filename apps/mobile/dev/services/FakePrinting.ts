import type { PrintJob, PrintService } from '../../src/services/printing';

export class FakePrinting implements PrintService {
  readonly jobs: PrintJob[] = [];

  loadFont: PrintService['loadFont'] = async fontName => btoa(fontName);

  async printPdf(job: PrintJob): Promise<string> {
    this.jobs.push(job);
    return `file:///cache/print-${this.jobs.length}.pdf`;
  }
}
