export type Size = { width: number; height: number };

/** What the tour needs of a browser. Elements are named by a CSS selector, and are there already. */
export interface Engine {
  goto(url: string): Promise<void>;
  reload(): Promise<void>;
  /** Gives the value of a JavaScript expression in the page, once it has settled. */
  evaluate(expression: string): Promise<unknown>;
  click(selector: string): Promise<void>;
  type(selector: string, text: string): Promise<void>;
  chooseFile(selector: string, file: string): Promise<void>;
  resize(size: Size): Promise<void>;
  screenshot(): Promise<Buffer>;
  close(): Promise<void>;
}

/** The browser sends whatever is not for 127.0.0.1 to the proxy at that port. */
export type Launch = (proxyPort: number) => Promise<Engine>;
