import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Pill } from "@/components/Pill";
import { getMonthlyPrice, getSavingPercent, type Product } from "@/domain/entitlement/plans";
import { createStylesHook } from "@/theme/createStylesHook";
import { spacing } from "@/theme/metrics";

interface PlanOptionProps {
  product: Product;
  /** All the plans on offer, from which the saving is calculated. */
  products: readonly Product[];
  isSelected: boolean;
  onSelect: () => void;
}

/** In the phone's locale, as the store's own prices are. The price beside it names the currency. */
function formatMonthlyPrice(product: Product): string {
  const format = new Intl.NumberFormat(undefined, {
    style: "currency",
    currency: product.currencyCode,
    currencyDisplay: "narrowSymbol",
  });
  return format.format(getMonthlyPrice(product));
}

export function PlanOption({
  product,
  products,
  isSelected,
  onSelect,
}: PlanOptionProps): ReactElement {
  const { t } = useTranslation("pro");
  const styles = useStyles();
  const percent = getSavingPercent(product, products);
  const isYearly = product.plan === "yearly";

  return (
    <Card padded={false} style={[styles.card, isSelected && styles.selected]}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        leading={
          <Icon
            name={isSelected ? "check-circle" : "circle"}
            size="large"
            color={isSelected ? "textPrimary" : "textSubtle"}
          />
        }
        title={t(`plans.${product.plan}`)}
        titleBadge={
          percent > 0 && (
            <View style={styles.badge}>
              <Pill label={t("plans.saving", { percent })} color="accentText" />
            </View>
          )
        }
        subtitle={
          isYearly ? t("plans.monthlyPrice", { price: formatMonthlyPrice(product) }) : undefined
        }
        value={product.displayPrice}
        hasChevron={false}
        onPress={onSelect}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderWidth: spacing.xxs },
  selected: { borderColor: colors.textPrimary },
  badge: { flexShrink: 1, marginLeft: spacing.xs },
}));
