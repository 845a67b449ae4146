/** For each rule, markup that breaks it when it is added to a passing screen. */
export const RULE_FAULTS = {
  'small text': '<p style="font-size: 19px">Small</p>',
  'small target': '<button style="width: 64px; height: 63px; font-size: 20px">Go</button>',
  'clipped text': '<p style="height: 10px; overflow: hidden">Clipped</p>',
  'overlapping text': '<p style="margin: 0">First</p><p style="margin-top: -20px">Second</p>',
  'broken word': '<p style="width: 40px; overflow-wrap: anywhere">Subscription</p>',
  'sideways scroll': '<div style="overflow: auto"><p style="width: 2000px">Wide</p></div>',
  'unreachable control':
    '<button style="position: fixed; top: 2000px; width: 64px; height: 64px">Go</button>',
  'low contrast': '<p style="color: #606060">Pale</p>',
  'unnamed control': '<button style="width: 64px; height: 64px"></button>',
  'console error': '<img src="data:," onerror="console.error(\'Injected error\')">',
  // Another origin on loopback. The request is aborted before it is sent.
  'outside request': '<img src="http://localhost:PORT/outside.png">',
};
