import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import { Link, useLocation } from 'wouter';

import classes from './navigation.module.css';

export interface NavigationItem {
  href: string;
  label: string;
  icon: IconType;
  badgeCount?: number;
}

export function Navigation({ items }: { items: NavigationItem[] }): ReactElement {
  const { t } = useTranslation();
  const [path] = useLocation();
  return (
    <nav aria-label={t('navigation.label')} className={classes.bar}>
      {items.map(({ href, label, icon: Icon, badgeCount = 0 }) => (
        <Link key={href} href={href} className={classes.link} aria-current={path.startsWith(href) ? 'page' : undefined}>
          <Icon size={22} aria-hidden />
          {label}
          {badgeCount > 0 && <span className={classes.badge}>{badgeCount}</span>}
        </Link>
      ))}
    </nav>
  );
}
