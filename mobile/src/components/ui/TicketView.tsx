import { listTicketSections, type Ticket, type TicketRow } from '@muselet/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { COLORS, RADIUS } from '../../constants/theme';
import { useAccent } from '../../context/SectionContext';
import { AmountRow } from './AmountRow';
import { AppText, Caption } from './AppText';
import { Badge } from './Badge';
import { Column } from './Layout';
import { ScrollBody } from './ScreenBody';

const TOOTH_COUNT = 22;
const TORN_EDGE_PATH = `M0 0${'l1 1l1 -1'.repeat(TOOTH_COUNT)}`;

function DashedLine(): ReactNode {
  return (
    <Svg width="100%" height={2} aria-hidden>
      <Line x1="0" y1="1" x2="100%" y2="1" stroke={COLORS.fieldBorder} strokeDasharray="3 3" />
    </Svg>
  );
}

function TicketLine({ label, value = '', detail, emphasis }: TicketRow): ReactNode {
  return (
    <View>
      <AmountRow
        label={label}
        value={value}
        isStrong={emphasis !== undefined}
        valueColor={emphasis === 'warning' ? COLORS.warning : undefined}
      />
      {detail !== undefined && <Caption>{detail}</Caption>}
    </View>
  );
}

interface TicketViewProps {
  ticket: Ticket;
  /** Replaces the ticket's footer lines. */
  footer?: ReactNode;
}

/** Draws `ticket` as a paper slip. */
export function TicketView({ ticket, footer }: TicketViewProps): ReactNode {
  return (
    <View>
      <Column gap="md" style={styles.paper}>
        <Column align="center">
          {ticket.overline !== undefined && <Caption align="center">{ticket.overline}</Caption>}
          <AppText variant="title" role="heading" align="center">
            {ticket.title}
          </AppText>
          <Caption align="center">{ticket.subtitleLines.join('\n')}</Caption>
          {ticket.stamp !== undefined && <Badge label={ticket.stamp} tone="warning" />}
        </Column>
        {listTicketSections(ticket).map(({ heading, rows }, sectionIndex) => (
          <Column key={sectionIndex} gap="md">
            <DashedLine />
            <View style={styles.rows}>
              {heading !== undefined && (
                <AppText variant="smallStrong" color={COLORS.textSecondary} style={styles.heading}>
                  {heading}
                </AppText>
              )}
              {rows.map((row, rowIndex) => (
                <TicketLine key={rowIndex} {...row} />
              ))}
            </View>
          </Column>
        ))}
        {footer ??
          (ticket.footerLines.length > 0 && (
            <Caption align="center">{ticket.footerLines.join('\n')}</Caption>
          ))}
      </Column>
      <Svg
        width="100%"
        height={9}
        viewBox={`0 0 ${2 * TOOTH_COUNT} 1.1`}
        preserveAspectRatio="none"
        aria-hidden
      >
        <Path d={TORN_EDGE_PATH} fill={COLORS.card} stroke={COLORS.border} strokeWidth={0.12} />
      </Svg>
    </View>
  );
}

/** A screen's body that holds one ticket, as if it came out of the header. */
export function TicketBody(props: TicketViewProps): ReactNode {
  return (
    <View style={styles.desk}>
      <View style={[styles.band, { backgroundColor: useAccent().main }]} />
      <ScrollBody width="narrow">
        <TicketView {...props} />
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    padding: 20,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: COLORS.border,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: COLORS.card,
  },
  rows: { gap: 2 },
  desk: { flex: 1, backgroundColor: COLORS.fill },
  band: { position: 'absolute', width: '100%', height: 56 },
  heading: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
