import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown'
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp'
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass'
import { Fragment, type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Card, Divider, EmptyState, Icon, Text, TextField } from '@/ui'

interface Faq {
  question: string
  answer: string
}

/** Returns the entries that contain every word of `searchText`, in any case. */
function searchFaqs(faqs: Faq[], searchText: string): Faq[] {
  const words = searchText.toLowerCase().split(/[\s?.,]+/)
  return faqs.filter(({ question, answer }) => {
    const text = `${question} ${answer}`.toLowerCase()
    return words.every((word) => text.includes(word))
  })
}

/** The FAQs are part of the translations, so they work offline and signed out. */
export function FaqList(): ReactElement {
  const { t } = useTranslation(['support', 'faq'])
  const [searchText, setSearchText] = useState('')
  const faqs = searchFaqs(Object.values(t('faq:entries', { returnObjects: true })), searchText)

  return (
    <>
      <Text role="heading" variant="subheading" className="mt-2 px-1">
        {t('faq.title')}
      </Text>
      <TextField
        isLabelHidden
        icon={MagnifyingGlassIcon}
        label={t('faq.search')}
        placeholder={t('faq.search')}
        inputMode="search"
        value={searchText}
        onChangeText={setSearchText}
      />
      {faqs.length === 0 ? (
        <EmptyState
          icon={MagnifyingGlassIcon}
          title={t('faq.emptyTitle')}
          message={t('faq.emptyMessage')}
        />
      ) : (
        <Card className="py-1">
          {faqs.map((faq, index) => (
            <Fragment key={faq.question}>
              {index > 0 && <Divider />}
              <FaqEntry {...faq} />
            </Fragment>
          ))}
        </Card>
      )}
    </>
  )
}

function FaqEntry({ question, answer }: Faq): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false)
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-13 flex-row items-center gap-3 py-3 active:opacity-60"
      >
        <Text variant="label" className="flex-1">
          {question}
        </Text>
        <Icon icon={isExpanded ? CaretUpIcon : CaretDownIcon} color="foregroundMuted" size={16} />
      </Pressable>
      {isExpanded && (
        <Text color="muted" className="pb-4">
          {answer}
        </Text>
      )}
    </View>
  )
}
