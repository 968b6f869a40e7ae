import { Component, type ReactNode } from 'react';
import { ActionButton } from '../../Components/ActionButton';
import { Notice } from '../../Components/Notice';
import { Page } from '../../Components/Page';
import { i18n } from '../../Localization/i18n';

/** A fault in a screen must not end the process, which is also what listens to the sensors. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) {
      return this.props.children;
    }
    const retry = () => this.setState({ crashed: false });
    return (
      <Page
        title={i18n.t('common.appName')}
        footer={<ActionButton label={i18n.t('common.retry')} onPress={retry} />}
      >
        <Notice
          icon="alert-outline"
          title={i18n.t('common.crashTitle')}
          message={i18n.t('common.crashMessage')}
        />
      </Page>
    );
  }
}
