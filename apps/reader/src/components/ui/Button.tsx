import type { ComponentProps, ReactElement } from 'react';

import './Button.css';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'text' | 'pill';
}

export function Button({ variant = 'primary', ...props }: ButtonProps): ReactElement {
  return <button type="button" className={`button button-${variant}`} {...props} />;
}
