import type { WidgetContent, WidgetService } from '../../src/services/widget/widget';

export class FakeWidget implements WidgetService {
  content: WidgetContent | null = null;

  async showContent(content: WidgetContent): Promise<void> {
    this.content = content;
  }
}
